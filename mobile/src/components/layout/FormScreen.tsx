import { useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View, type ScrollView } from 'react-native';
import { givingWayTo } from '../../hooks/queryClient';
import { useLayout } from '../../hooks/useLayout';
import { useTranslation } from '../../i18n';
import { makeStyles } from '../../theme';
import type { FormProps } from '../form/Form';
import { FormRoot } from '../form/FormRoot';
import { FormScope, type Measurable } from '../form/scope';
import { Submit } from '../form/Submit';
import { useDiscardGuard } from '../form/useDiscardGuard';
import { useSubmission } from '../form/useSubmission';
import { Screen, type ScreenProps } from './Screen';
import { HEADROOM } from './Scroller';

type Props<Values extends FieldValues, Output> = FormProps<Values, Output> &
  Pick<ScreenProps, 'title' | 'subtitle' | 'actions'>;

/** A form that fills the screen. It asks before it is left with changes, except by `onSubmit`. */
export function FormScreen<Values extends FieldValues, Output>(props: Props<Values, Output>) {
  const { form, onSubmit, submitLabel, children, ...screen } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { wide } = useLayout();
  const styles = useStyles();
  const scroller = useRef<ScrollView>(null);
  const fields = useRef<View>(null);

  const reveal = useCallback((field: Measurable | null) => {
    if (!fields.current) return;
    field?.measureLayout(fields.current, (_left, top) =>
      scroller.current?.scrollTo({ y: Math.max(0, top - HEADROOM) }),
    );
  }, []);

  const submit = (values: Output) =>
    givingWayTo(navigation.getState()?.routes.at(-2)?.key, () => onSubmit(values));
  const submission = useSubmission(form, submit, reveal);
  useDiscardGuard(submission.dirty, submission.isSaving);

  const footer = (
    <Submit submission={submission} label={submitLabel} failureTitle={t('form.notSaved')} />
  );
  return (
    <FormRoot form={form}>
      <Screen {...screen} narrow scrollRef={scroller} footer={footer}>
        <View ref={fields} collapsable={false} style={[styles.fields, wide && styles.sheet]}>
          <FormScope value={submission.scope}>{children}</FormScope>
        </View>
      </Screen>
    </FormRoot>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  fields: { gap: space.xl },
  sheet: {
    padding: space.xxl,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
}));
