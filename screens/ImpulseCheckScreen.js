import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import CheckTools from '../components/impulse/CheckTools';
import MessageCard from '../components/impulse/MessageCard';
import SafetyLine from '../components/impulse/SafetyLine';
import VerdictPage from '../components/impulse/VerdictPage';
import { useImpulseDraw } from '../hooks/useImpulseDraw';

/** Opened with the `message` that "Check me" drew. */
export default function ImpulseCheckScreen({ navigation, route }) {
  const { t } = useTranslation();
  const draw = useImpulseDraw();
  const [message, setMessage] = useState(route.params.message);
  const { urge } = message;
  return (
    <VerdictPage
      title={t('impulse.check.title')}
      urge={urge}
      subject={message.id}
      tools={
        <CheckTools
          onAnother={() => setMessage(draw(message))}
          onRide={() => navigation.navigate('RideItOut', { urge })}
        />
      }
    >
      <MessageCard message={message} />
      <SafetyLine urge={urge} />
    </VerdictPage>
  );
}
