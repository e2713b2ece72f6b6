import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CORRIDOR_KM, MAX_VIAS } from '../../domain/routing';
import type { Slot, Stop } from '../../domain/savedRoute';
import { setCorridor, setStop, useDraft, useStart } from '../../hooks/usePlanner';
import { slotName } from '../../i18n/names';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { FlagIcon, LocateFixedIcon, MapPinIcon, PlusIcon, XIcon } from '../ui/icons';
import { KmSlider } from '../ui/KmSlider';
import { Row } from '../ui/Row';
import { RowGroup, Section } from '../ui/Section';
import { Type } from '../ui/Type';

function pick(slot: Slot): void {
  router.navigate({ pathname: '/stop/[slot]', params: { slot } });
}

function StopRow({ slot, stop }: { slot: Slot; stop: Stop | null }): ReactElement {
  const { t } = useTranslation();
  const name = slotName(t, slot);
  const isVia = typeof slot === 'number';
  return (
    <Row
      icon={isVia ? MapPinIcon : slot === 'start' ? LocateFixedIcon : FlagIcon}
      label={stop?.label ?? name}
      detail={stop ? name : t('routes.choose')}
      onPress={() => pick(slot)}
      action={
        isVia && (
          <IconButton
            label={t('action.remove', { name })}
            icon={XIcon}
            tone="muted"
            onPress={() => setStop(slot, null)}
          />
        )
      }
    />
  );
}

export function ItineraryForm(): ReactElement {
  const { t } = useTranslation();
  const { vias, destination, corridorKm } = useDraft();
  return (
    <>
      <RowGroup>
        <StopRow slot="start" stop={useStart()} />
        {vias.map((via, i) => (
          <StopRow key={i} slot={i} stop={via} />
        ))}
        <StopRow slot="destination" stop={destination} />
      </RowGroup>
      {vias.length < MAX_VIAS && (
        <Button
          kind="secondary"
          icon={PlusIcon}
          label={t('routes.addVia')}
          onPress={() => pick(vias.length)}
        />
      )}
      <Section title={t('routes.corridor')}>
        <KmSlider label={t('routes.corridor')} km={corridorKm} range={CORRIDOR_KM} onChange={setCorridor} />
        <Type size="note" tone="muted">
          {t('routes.corridorHint')}
        </Type>
      </Section>
    </>
  );
}
