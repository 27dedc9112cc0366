import {useTheme} from 'react-native-paper';
import Svg, {Path, Rect} from 'react-native-svg';

/** The mark of assets/mark.svg. */
const BrandMark = ({size = 64}) => {
  const {colors} = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={24} fill={colors.brand} />
      <Path
        d="M17 55c16 3 44-2 44-18 0-6-5-10-12-10-12 0-20 11-20 23s8 19 19 19c12 0 19-10 31-11"
        fill="none"
        stroke={colors.onBrand}
        strokeWidth={7}
        strokeLinecap="round"
      />
    </Svg>
  );
};

export default BrandMark;
