import Wind from 'lucide-react-native/icons/wind';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../components/AppText';
import Button from '../components/Button';
import IntensityPicker from '../components/impulse/IntensityPicker';
import SkipHistory from '../components/impulse/SkipHistory';
import UrgeGrid from '../components/impulse/UrgeGrid';
import LimitSheet from '../components/LimitSheet';
import TabPage from '../components/TabPage';
import UsesLeft from '../components/UsesLeft';
import { useAllowance } from '../hooks/useAllowance';
import { useImpulseChoice } from '../hooks/useImpulseChoice';
import { useImpulseDraw } from '../hooks/useImpulseDraw';
import { showToast } from '../services/toast';

export default function ImpulseScreen({ navigation }) {
  const { t } = useTranslation();
  const { urge, intensity, setUrge, setIntensity } = useImpulseChoice();
  const { spend } = useAllowance('impulse');
  const draw = useImpulseDraw();
  const [isAtLimit, setIsAtLimit] = useState(false);

  function check() {
    if (!navigation.isFocused()) return;
    if (!urge) {
      showToast(t('impulse.pickFirst'));
      return;
    }
    const open = () => navigation.navigate('ImpulseCheck', { message: draw({ urge, intensity }) });
    setIsAtLimit(!spend(open));
  }

  function rideItOut() {
    setIsAtLimit(false);
    navigation.navigate('RideItOut', { urge });
  }

  return (
    <TabPage
      title={t('tabs.Impulse')}
      trailing={<UsesLeft feature="impulse" />}
      footer={<Button title={t('impulse.checkMe')} onPress={check} />}
    >
      <AppText role="heading" variant="section">
        {t('impulse.whichUrge')}
      </AppText>
      <UrgeGrid value={urge} onChange={setUrge} />
      <AppText role="heading" variant="section">
        {t('impulse.howHot')}
      </AppText>
      <IntensityPicker value={intensity} onChange={setIntensity} />
      <SkipHistory />
      {isAtLimit && (
        <LimitSheet feature="impulse" onClose={() => setIsAtLimit(false)}>
          <AppText>{t('impulse.ride.alwaysFree')}</AppText>
          <Button
            title={t('impulse.ride.title')}
            icon={Wind}
            kind="secondary"
            onPress={rideItOut}
          />
        </LimitSheet>
      )}
    </TabPage>
  );
}
