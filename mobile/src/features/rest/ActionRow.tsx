import { Button, Row, Stack, type Action } from '../../components';
import { useLayout } from '../../hooks/useLayout';

/**
 * A footer's buttons side by side, to leave a phone's height to the days. They are keyed from the
 * end, so the second tap of a double tap cannot land on whichever action follows the first.
 */
export function ActionRow({ actions }: { actions: readonly Action[] }) {
  const { wide } = useLayout();
  return (
    <Row>
      {actions.map((action, index) => (
        <Stack key={actions.length - index} grow={!wide}>
          <Button large {...action} />
        </Stack>
      ))}
    </Row>
  );
}
