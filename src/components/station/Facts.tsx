import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { openState } from '../../domain/hours';
import { hasPromotion } from '../../domain/station';
import type { Station, Status } from '../../domain/station';
import { useWallClock } from '../../hooks/useDevice';
import { useFormats } from '../../hooks/useLocale';
import type { Formats } from '../../i18n/formats';
import { Icon } from '../ui/Icon';
import {
  BadgePercentIcon,
  CircleCheckIcon,
  CircleQuestionMarkIcon,
  CircleXIcon,
  ClockIcon,
  TriangleAlertIcon,
} from '../ui/icons';
import { Type } from '../ui/Type';
import type { Tone } from '../ui/Type';

interface FactProps {
  icon: LucideIcon;
  tone: Tone;
  text: string;
}

export const STATUS_LOOKS: Record<Status, Omit<FactProps, 'text'>> = {
  working: { icon: CircleCheckIcon, tone: 'good' },
  limited: { icon: TriangleAlertIcon, tone: 'caution' },
  broken: { icon: CircleXIcon, tone: 'bad' },
  unknown: { icon: CircleQuestionMarkIcon, tone: 'muted' },
};

function Fact({ icon, tone, text }: Omit<FactProps, 'icon'> & { icon: LucideIcon | '24h' }): ReactElement {
  return (
    <View className="max-w-full flex-row items-center gap-1">
      {icon === '24h' ? (
        <View aria-hidden className="rounded-sm bg-good px-1">
          <Type size="caption" tone="on-accent" className="font-bold">
            24h
          </Type>
        </View>
      ) : (
        <Icon of={icon} tone={tone} size={16} />
      )}
      <Type size="note" tone={tone} className="shrink font-medium">
        {text}
      </Type>
    </View>
  );
}

function openingFact(t: TFunction, formats: Formats, station: Station, now: Date): Omit<FactProps, 'icon'> {
  const state = openState(station, now);
  if (state.kind === 'unknown') return { tone: 'muted', text: t('hours.unknown') };
  if (state.kind === 'always') return { tone: 'good', text: t('hours.always') };
  const text = t(`hours.${state.kind}`, { time: formats.upcoming(state.changesAt, now) });
  return { tone: state.kind === 'open' ? 'good' : 'bad', text };
}

/** Whether it works, whether it is open, and its badges. */
export function Facts({ station }: { station: Station }): ReactElement {
  const { t } = useTranslation();
  const opening = openingFact(t, useFormats(), station, useWallClock());
  return (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
      <Fact {...STATUS_LOOKS[station.status]} text={t(`status.${station.status}`)} />
      <Fact icon={station.open24h ? '24h' : ClockIcon} {...opening} />
      {station.positionInDoubt && (
        <Fact icon={TriangleAlertIcon} tone="caution" text={t('station.positionInDoubt')} />
      )}
      {hasPromotion(station) && <Fact icon={BadgePercentIcon} tone="accent" text={t('station.promotion')} />}
    </View>
  );
}
