import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack } from '../../hooks/useNavigationActions';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { SearchXIcon } from '../ui/icons';
import { Screen } from './Screen';
import { ScrollBody } from './ScrollBody';

/** For a link to a page, station or route that is not there. */
export function NotFoundScreen({ reason }: { reason?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('app.name')} leading="back">
      <ScrollBody>
        <EmptyState icon={SearchXIcon} title={reason ?? t('app.notFound')}>
          <Button label={t('action.close')} onPress={goBack} />
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}
