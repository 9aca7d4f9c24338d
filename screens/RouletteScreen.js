import ListChecks from 'lucide-react-native/icons/list-checks';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../components/Button';
import LimitSheet from '../components/LimitSheet';
import ResultCard from '../components/roulette/ResultCard';
import SlotMachine from '../components/roulette/SlotMachine';
import TabPage from '../components/TabPage';
import UsesLeft from '../components/UsesLeft';
import { useFoodChoices } from '../hooks/useFoodChoices';
import { useOpenTab } from '../hooks/useOpenTab';
import { useSpin } from '../hooks/useSpin';

export default function RouletteScreen({ navigation }) {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const choices = useFoodChoices();
  const [isAtLimit, setIsAtLimit] = useState(false);
  const spin = useSpin(() => setIsAtLimit(true));

  const findNearby = (keyword) =>
    openTab('Places', { keyword, categories: ['restaurant'], view: 'map' });

  return (
    <TabPage
      title={t('tabs.Roulette')}
      trailing={<UsesLeft feature="roulette" />}
      footer={
        <Button
          title={t('roulette.spin')}
          icon={RotateCw}
          disabled={spin.isSpinning}
          onPress={spin.start}
        />
      }
    >
      <SlotMachine choices={choices} spin={spin} />
      <ResultCard spin={spin} choiceCount={choices.length} onFind={findNearby} />
      <Button
        title={t('roulette.edit')}
        icon={ListChecks}
        kind="quiet"
        onPress={() => navigation.navigate('EditCategories')}
      />
      {isAtLimit && <LimitSheet feature="roulette" onClose={() => setIsAtLimit(false)} />}
    </TabPage>
  );
}
