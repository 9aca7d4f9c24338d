import { useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../Button';
import Notice from '../Notice';
import Sheet from '../Sheet';
import TextField from '../TextField';

function CodeForm({ onSubmit }) {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const [refused, setRefused] = useState(null);
  const submit = () => onSubmit(code) || setRefused(code);
  return (
    <>
      <TextField
        label={t('settings.offer.code')}
        value={code}
        onChangeText={setCode}
        onSubmitEditing={submit}
        autoCapitalize="characters"
        enterKeyHint="done"
        error={refused === code ? t('settings.offer.refused') : undefined}
      />
      <Button title={t('settings.offer.submit')} onPress={submit} />
    </>
  );
}

/** The pretend store's redemption sheet. A real store draws its own. */
export default function RedeemSheet({ redemption }) {
  const { t } = useTranslation();
  const isOpen = useSyncExternalStore(redemption.subscribe, redemption.isOpen);
  if (!isOpen) return null;
  return (
    <Sheet title={t('settings.coffee.redeem')} onClose={redemption.cancel}>
      <CodeForm onSubmit={redemption.submit} />
      <Notice>{t('purchase.standInStore')}</Notice>
    </Sheet>
  );
}
