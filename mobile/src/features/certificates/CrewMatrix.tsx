import { useNavigation } from '@react-navigation/native';
import {
  certificateMatrix,
  type Certificate,
  type MatrixColumn,
  type Member,
} from '@sternlight/domain';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Card, Text, Touchable } from '../../components';
import { useInStages } from '../../hooks/useInStages';
import { useLayout } from '../../hooks/useLayout';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../i18n';
import { makeStyles, makeVariants, useTheme } from '../../theme';
import { MatrixCell } from './MatrixCell';

/** In pixels at the usual text size. The cells of each column share the height of the names. */
const SIZES = { heading: 48, row: 60, column: 76, phoneNames: 124, names: 176 };

/** On a phone the last column in view is cut in half, which shows that there are more. */
function phoneColumnWidth(room: number, least: number): number {
  return Math.max(least, room / (Math.max(1, Math.floor(room / least - 0.5)) + 0.5));
}

/** Crew down the side and qualifications across. The names stay in view while the rest scrolls. */
export function CrewMatrix(props: { crew: readonly Member[]; certificates: Certificate[] }) {
  const { t } = useTranslation(['certificates', 'common']);
  const navigation = useNavigation();
  const today = useToday();
  const { compact } = useLayout();
  const { fontScale, width } = useWindowDimensions();
  const { space } = useTheme();
  const styles = useStyles();
  const scale = Math.max(1, fontScale);
  const least = SIZES.column * scale;
  const room = width - 2 * space.lg - SIZES.phoneNames;
  const columnWidth = compact ? phoneColumnWidth(room, least) : least;
  const heading = [styles.heading, useHeight(SIZES.heading * scale)];
  const row = [styles.row, useHeight(SIZES.row * scale)];

  const { medicals, columns } = certificateMatrix(props.certificates);
  const name = t('types.medical');
  const medical: MatrixColumn = { title: name, short: name, type: 'medical', held: medicals };
  const shown = useInStages([medical, ...columns], Math.ceil(room / columnWidth));
  const crew = useInStages(props.crew, 9);

  function open(column: MatrixColumn, memberId: string) {
    const certificateId = column.held.get(memberId)?.id;
    if (certificateId) return navigation.navigate('Certificate', { certificateId });
    const title = column === medical ? undefined : column.title;
    navigation.navigate('CertificateForm', { memberId, type: column.type, title });
  }

  return (
    <Card style={styles.frame}>
      {crew.map(({ id }, place) => (
        <View
          key={id}
          style={[styles.line, { top: (SIZES.heading + place * SIZES.row) * scale }]}
        />
      ))}
      <View style={[styles.names, { width: compact ? SIZES.phoneNames : SIZES.names }]}>
        <View style={[heading, styles.name]}>
          <Text variant="badge" tone="muted">
            {t('fields.memberId')}
          </Text>
        </View>
        {crew.map(({ id, displayName, rank, role }) => (
          <Touchable
            key={id}
            style={[row, styles.name]}
            onPress={() => navigation.navigate('HolderCertificates', { memberId: id })}
          >
            <Text variant={compact ? 'badge' : 'label'} numberOfLines={compact ? 2 : 1}>
              {displayName}
            </Text>
            <Text variant="caption" tone="muted" numberOfLines={1}>
              {rank || t(`common:roles.${role}`)}
            </Text>
          </Touchable>
        ))}
      </View>
      <ScrollView horizontal contentContainerStyle={styles.columns}>
        {shown.map((column) => (
          <View
            key={`${column.type}/${column.title}`}
            style={[styles.column, { width: columnWidth }]}
          >
            <View style={heading}>
              <Text variant="badge" tone="muted" centered numberOfLines={2}>
                {column.short}
              </Text>
            </View>
            {crew.map(({ id, displayName }) => (
              <MatrixCell
                key={id}
                name={displayName}
                title={column.title}
                certificate={column.held.get(id)}
                isMedical={column === medical}
                today={today}
                onPress={() => open(column, id)}
              />
            ))}
          </View>
        ))}
      </ScrollView>
    </Card>
  );
}

const useHeight = makeVariants((height: number) => ({ height }));

const useStyles = makeStyles(({ colors, space }) => ({
  frame: { flexDirection: 'row', gap: 0, padding: 0, overflow: 'hidden' },
  names: { borderRightWidth: 1, borderColor: colors.line },
  name: { paddingLeft: space.md, outlineOffset: -2 },
  columns: { flexGrow: 1 },
  column: { flexGrow: 1 },
  heading: { justifyContent: 'center', padding: space.xs, backgroundColor: colors.surfaceMuted },
  row: { justifyContent: 'center', padding: 3 },
  line: { position: 'absolute', width: '100%', height: 1, backgroundColor: colors.line },
}));
