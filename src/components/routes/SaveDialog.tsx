import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isRouteName, suggestedName } from '../../domain/savedRoute';
import type { CalculatedRoute } from '../../domain/savedRoute';
import { saveRoute } from '../../hooks/useRoutes';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Field } from '../ui/Field';

interface Props {
  route: CalculatedRoute;
  onSaved(id: string): void;
  onClose(): void;
}

export function SaveDialog({ route, onSaved, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [name, setName] = useState(suggestedName(route));
  const [error, setError] = useState<string | null>(null);
  const [busy, setBusy] = useState(false);

  function save(): void {
    if (busy) return;
    if (!isRouteName(name)) return setError(t('routes.badName'));
    setBusy(true);
    saveRoute(route, name).then(onSaved, () => {
      setBusy(false);
      setError(t('action.notStored'));
    });
  }

  return (
    <Dialog title={t('routes.saveTitle')} onClose={onClose}>
      <Field
        label={t('routes.name')}
        value={name}
        onChangeText={setName}
        error={error}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={save}
      />
      <Button label={t('action.save')} busy={busy} onPress={save} />
      <Button kind="quiet" label={t('action.cancel')} onPress={onClose} />
    </Dialog>
  );
}
