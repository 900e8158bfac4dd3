import { useTranslation } from '../i18n';
import { Trail, type TrailEntry } from './Trail';

export interface Step extends Pick<TrailEntry, 'title' | 'caption' | 'body'> {
  state: 'done' | 'current' | 'waiting';
}

const LOOKS = {
  done: { icon: 'checkmark', tone: 'green' },
  current: { icon: 'radio-button-on', tone: 'accent' },
  waiting: { icon: 'hourglass-outline', tone: 'neutral' },
} as const;

/** The stages of a sign-off. A step with no caption says its state in its place. */
export function Steps({ steps }: { steps: readonly Step[] }) {
  const { t } = useTranslation();
  const entries = steps.map(({ state, caption, ...step }) => ({
    ...step,
    ...LOOKS[state],
    id: step.title,
    caption: caption ?? t(`step.${state}`),
  }));
  return <Trail entries={entries} />;
}
