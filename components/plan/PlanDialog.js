import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../Button';
import Dialog from '../Dialog';
import UsesLeft from '../UsesLeft';
import PlanStep from './PlanStep';

/** @param {{ steps: import('../../utils/dayPlan').PlanStep[], onClose: () => void }} props */
export default function PlanDialog({ steps, onClose }) {
  const { t } = useTranslation();
  return (
    <Dialog title={t('plan.title')} icon={Sparkles} onClose={onClose}>
      <View role="list">
        {steps.map((step, index) => (
          <PlanStep key={step.kind} step={step} isLast={index === steps.length - 1} />
        ))}
      </View>
      <UsesLeft feature="course" />
      <Button title={t('common.close')} onPress={onClose} />
    </Dialog>
  );
}
