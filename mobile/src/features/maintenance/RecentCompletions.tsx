import { View } from 'react-native';
import { Card, Section, Text } from '../../components';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useTranslation } from '../../i18n';
import { CompletionRow } from './CompletionRow';
import { useCompletions } from './queries';

const MOST_SHOWN = 5;

export const useRecentCompletions = (taskId: string) => useCompletions(taskId, MOST_SHOWN + 1);

interface Props {
  taskId: string;
  found: ReturnType<typeof useRecentCompletions>;
}

/** The last few times a job was done, leading to all of them. */
export function RecentCompletions({ taskId, found }: Props) {
  const { t } = useTranslation('maintenance');
  const navigation = useStackNavigation();
  if (!found) return null;

  const shown = found.slice(0, MOST_SHOWN);
  const showAll = {
    label: t('history.all'),
    onPress: () => navigation.navigate('TaskHistory', { taskId }),
  };
  return (
    <Section title={t('history.title')} action={found.length > MOST_SHOWN && showAll}>
      <Card>
        <View>
          {shown.length === 0 && <Text tone="muted">{t('history.emptyHint')}</Text>}
          {shown.map((completion) => (
            <CompletionRow
              key={completion.id}
              completion={completion}
              last={completion === shown.at(-1)}
            />
          ))}
        </View>
      </Card>
    </Section>
  );
}
