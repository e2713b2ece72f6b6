import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { priceCap } from '../../domain/currencies';
import { MAX_COMMENT_LENGTH, REPORT_STATUSES } from '../../domain/report';
import type { ReportForm } from '../../domain/reportForm';
import { GAS_TYPES } from '../../domain/station';
import { useFormats } from '../../hooks/useLocale';
import type { SubmitProblem } from '../../hooks/useReportForm';
import { STATUS_LOOKS } from '../station/Facts';
import { Chip, ChipRow } from '../ui/Chip';
import { Field } from '../ui/Field';
import { Message } from '../ui/Message';
import { Section } from '../ui/Section';
import { Type } from '../ui/Type';

interface Props {
  form: ReportForm;
  currency: string;
  problem: SubmitProblem | null;
  onChange(changes: Partial<ReportForm>): void;
}

export function ReportFields({ form, currency, problem, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const cap = useFormats().money(priceCap(currency), currency);
  const error =
    problem && (problem === 'notStored' ? t('action.notStored') : t(`report.problem.${problem}`, { cap }));
  const field = problem?.match(/^(price|comment)/)?.[0];
  return (
    <>
      <Section title={t('report.gasType')}>
        <ChipRow>
          {GAS_TYPES.map((gasType) => (
            <Chip
              key={gasType}
              role="radio"
              label={t(`gas.${gasType}`)}
              on={form.gasType === gasType}
              onPress={() => onChange({ gasType })}
            />
          ))}
        </ChipRow>
      </Section>
      <Field
        label={t('report.price', { currency })}
        value={form.price}
        onChangeText={(price) => onChange({ price })}
        inputMode="decimal"
        error={field === 'price' ? error : null}
      />
      <Section title={t('station.status')}>
        <ChipRow>
          {REPORT_STATUSES.map((status) => (
            <Chip
              key={status}
              role="radio"
              icon={STATUS_LOOKS[status].icon}
              label={t(`status.${status}`)}
              on={form.status === status}
              onPress={() => onChange({ status: form.status === status ? null : status })}
            />
          ))}
        </ChipRow>
      </Section>
      <View className="gap-1">
        <Field
          label={t('report.comment')}
          value={form.comment}
          onChangeText={(comment) => onChange({ comment })}
          multiline
          error={field === 'comment' ? error : null}
        />
        <Type size="caption" tone="muted" className="text-right">
          {[...form.comment].length} / {MAX_COMMENT_LENGTH}
        </Type>
      </View>
      {error && !field && <Message>{error}</Message>}
    </>
  );
}
