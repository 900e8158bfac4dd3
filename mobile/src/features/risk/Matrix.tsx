import { RISK_SCALE, riskBand, riskScore, type RiskRating } from '@sternlight/domain';
import { View } from 'react-native';
import { G, Rect, Svg, Text as SvgText } from 'react-native-svg';
import { useTranslation } from '../../i18n';
import { useTheme } from '../../theme';
import { BAND_LEVELS } from './Pills';

export interface Square {
  figure?: number;
  mark?: 'ring' | 'solid';
}

interface Props {
  /** What it shows, in words for screen readers. */
  label: string;
  /** The distance from one square to the next, where there is room. */
  pitch: number;
  squareAt: (rating: RiskRating) => Square;
}

const AXIS = 28;
const GAP = 4;
const RATINGS = RISK_SCALE.flatMap((likelihood) =>
  RISK_SCALE.map((severity) => ({ likelihood, severity })),
);

export const sameRating = (a: Partial<RiskRating>, b: RiskRating): boolean =>
  a.likelihood === b.likelihood && a.severity === b.severity;

/** The 5 by 5 matrix: likelihood up the side, severity along the foot. */
export function Matrix({ label, pitch, squareAt }: Props) {
  const { t } = useTranslation('risk');
  const { colors, tones, fonts } = useTheme();
  const grid = pitch * RISK_SCALE.length;
  const side = grid + AXIS;
  const across = (severity: number) => AXIS + (severity - 0.5) * pitch;
  const down = (likelihood: number) => grid - (likelihood - 0.5) * pitch;
  const face = { fontFamily: fonts.semibold, textAnchor: 'middle' } as const;
  const axis = { ...face, fontSize: 11, fill: colors.inkMuted };

  const square = (rating: RiskRating) => {
    const { figure, mark } = squareAt(rating);
    const { ink, tint } = tones[BAND_LEVELS[riskBand(riskScore(rating))]];
    const [x, y, size] = [across(rating.severity), down(rating.likelihood), pitch - GAP];
    return (
      <G key={`${x} ${y}`}>
        <Rect
          x={x - size / 2}
          y={y - size / 2}
          width={size}
          height={size}
          rx={size / 4}
          fill={mark === 'solid' ? ink : tint}
          stroke={ink}
          strokeWidth={mark ? 2 : 1}
          strokeOpacity={mark ? 1 : 0.16}
        />
        {figure !== undefined && (
          <SvgText {...face} x={x} y={y + 5} fontSize={14} fill={mark === 'solid' ? tint : ink}>
            {figure}
          </SvgText>
        )}
      </G>
    );
  };

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ width: side, maxWidth: '100%', aspectRatio: 1 }}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${side} ${side}`}>
        {RATINGS.map(square)}
        {RISK_SCALE.map((grade) => (
          <G key={grade}>
            <SvgText {...axis} x={AXIS - 7} y={down(grade) + 4}>
              {grade}
            </SvgText>
            <SvgText {...axis} x={across(grade)} y={grid + 11}>
              {grade}
            </SvgText>
          </G>
        ))}
        <SvgText {...axis} transform={`translate(10 ${grid / 2}) rotate(-90)`}>
          {t('hazard.likelihood')}
        </SvgText>
        <SvgText {...axis} x={AXIS + grid / 2} y={side - 3}>
          {t('hazard.severity')}
        </SvgText>
      </Svg>
    </View>
  );
}
