import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../hooks/useTheme';

const ROSETTE_PATH =
  'M83.7 64A14.1 14.1 0 0 1 64 83.7A14.1 14.1 0 0 1 36 83.7A14.1 14.1 0 0 1 16.3 64A14.1 14.1 0 0 1 16.3 36A14.1 14.1 0 0 1 36 16.3A14.1 14.1 0 0 1 64 16.3A14.1 14.1 0 0 1 83.7 36A14.1 14.1 0 0 1 83.7 64Z';

export default function AllPackedMark({ size = 42, isInverted }) {
  const { colors } = useTheme();
  const fill = isInverted ? colors.onGradient : colors.gradientEnd;
  const stroke = isInverted ? colors.gradientEnd : colors.onGradient;
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Path d={ROSETTE_PATH} fill={fill} />
      <Circle cx={50} cy={50} r={28} fill="none" stroke={stroke} strokeWidth={2} opacity={0.5} />
      <Path
        d="M37 51L46 60L63 41"
        fill="none"
        stroke={stroke}
        strokeWidth={7.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
