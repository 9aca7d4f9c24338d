import { useTranslation } from 'react-i18next';
import { useHiddenPlan } from '../hooks/useHiddenPlan';
import Logo from './Logo';
import PlanDialog from './plan/PlanDialog';
import TomorrowDialog from './plan/TomorrowDialog';
import Tappable from './Tappable';

/** The logo at the top left of every tab. Seven quick taps on it reveal the hidden plan. */
export default function LogoButton() {
  const { t } = useTranslation();
  const { revealed, tap, close } = useHiddenPlan();
  return (
    <>
      <Tappable label={t('common.appName')} onPress={tap}>
        <Logo size={48} />
      </Tappable>
      {revealed &&
        (revealed.steps ? (
          <PlanDialog steps={revealed.steps} onClose={close} />
        ) : (
          <TomorrowDialog onClose={close} />
        ))}
    </>
  );
}
