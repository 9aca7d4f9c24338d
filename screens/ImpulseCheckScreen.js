import Shuffle from 'lucide-react-native/icons/shuffle';
import Wind from 'lucide-react-native/icons/wind';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../components/Button';
import ButtonPair from '../components/impulse/ButtonPair';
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
    <VerdictPage title={t('impulse.check.title')} urge={urge} subject={message.id}>
      <MessageCard message={message} />
      <SafetyLine urge={urge} />
      <ButtonPair>
        <Button
          title={t('impulse.check.another')}
          icon={Shuffle}
          kind="secondary"
          onPress={() => setMessage(draw(message))}
        />
        <Button
          title={t('impulse.ride.title')}
          icon={Wind}
          kind="secondary"
          onPress={() => navigation.navigate('RideItOut', { urge })}
        />
      </ButtonPair>
    </VerdictPage>
  );
}
