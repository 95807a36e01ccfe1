import { Circle, G, Path, Rect } from 'react-native-svg';

import { illustrationColors } from '../../theme';

const { light, medium, dark } = illustrationColors;

/** The shapes of each `Illustration`, in its view box. They inherit its stroke and fill. */
export const DRAWINGS = {
  chart: (
    <>
      <Rect x={48} y={30} width={104} height={90} rx={10} />
      <Rect x={63} y={86} width={18} height={20} rx={4} fill={light} />
      <Rect x={91} y={76} width={18} height={30} rx={4} fill={medium} />
      <Rect x={119} y={62} width={18} height={44} rx={4} fill={dark} />
      <Path d="m64 68 18-14 14 6 22-16m-10-1 10 1-2 9" fill="none" />
    </>
  ),
  coupon: (
    <G transform="rotate(-8 100 75)">
      <Path d="M50 44h100a6 6 0 0 1 6 6v16a10 10 0 0 0 0 20v16a6 6 0 0 1-6 6H50a6 6 0 0 1-6-6V86a10 10 0 0 0 0-20V50a6 6 0 0 1 6-6Z" />
      <Path d="M126 50v52" strokeDasharray="2 7" />
      <Circle cx={78} cy={65} r={7} fill={medium} />
      <Circle cx={102} cy={87} r={7} fill={medium} />
      <Path d="m104 60-28 32" />
    </G>
  ),
  hair: (
    <>
      <G transform="rotate(14 132 76)">
        <Path d="M134 28h8a4 4 0 0 1 4 4v88a4 4 0 0 1-4 4h-8Z" fill={dark} />
        <Path d={`M120 32h14${'m-14 8h14'.repeat(11)}`} />
      </G>
      <Path d="M92 94 56 26q-4 26 22 56Z" />
      <Path d="m64 94 36-68q4 26-22 56Z" />
      <Circle cx={60} cy={106} r={12} fill={medium} />
      <Circle cx={96} cy={106} r={12} fill={medium} />
      <Circle cx={78} cy={74} r={1.5} />
    </>
  ),
  lock: (
    <>
      <Path d="M78 58V44a22 22 0 0 1 44 0v14h-10V44a12 12 0 0 0-24 0v14Z" />
      <Rect x={69} y={56} width={62} height={54} rx={10} fill={medium} />
      <Path d="M96 81a7 7 0 1 1 8 0l2 11H94Z" />
      <Rect x={52} y={102} width={96} height={24} rx={12} />
      <Path d="M68 114h66" strokeWidth={7} strokeDasharray="0.1 12.7" />
    </>
  ),
  people: (
    <>
      <Path d="M100 114v-6a27 27 0 0 1 54 0v6Z" fill={medium} />
      <Circle cx={127} cy={60} r={15} />
      <Path d="M112 59a15 15 0 0 1 30 0q-12 0-18-7-4 6-12 7Z" fill={light} />
      <Path d="M50 124v-6a33 33 0 0 1 66 0v6Z" fill={dark} />
      <Path d="m72 87 11 15 11-15q-11-4-22 0Z" />
      <Circle cx={83} cy={34} r={8} fill={medium} />
      <Circle cx={83} cy={59} r={19} />
      <Path d="M64 59a19 19 0 0 1 38 0q-14-1-19-11-5 10-19 11Z" fill={medium} />
      <Path d="M78 67q5 4 10 0" fill="none" />
    </>
  ),
  queue: (
    <>
      <Path d="M72 84V46a28 28 0 0 1 56 0v38Z" />
      <Path d="m84 48 14-14m-12 25 22-22" stroke={medium} />
      <Path d="M100 112v16m-20 3h40" strokeWidth={5} />
      <Rect x={77} y={66} width={46} height={38} rx={11} fill={medium} />
      <Path d="M92 74v20m16-20v20" />
      <Rect x={70} y={98} width={60} height={14} rx={7} fill={dark} />
      <Rect x={63} y={86} width={12} height={22} rx={6} />
      <Rect x={125} y={86} width={12} height={22} rx={6} />
    </>
  ),
  receipt: (
    <>
      <G transform="rotate(-6 100 75)">
        <Path d="M68 28a6 6 0 0 1 6-6h52a6 6 0 0 1 6 6v98l-11-7-10 7-11-7-11 7-10-7-11 7Z" />
        <Path d="M80 42h26M80 58h22m10 0h8M80 70h16m16 0h8" stroke={medium} />
        <Path d="M80 85h40" strokeDasharray="1 6" />
        <Path d="M80 100h12m14 0h14" strokeWidth={4} />
      </G>
      <Circle cx={140} cy={102} r={16} fill={medium} />
      <Path d="m133 102 5 5 9-10" fill="none" />
    </>
  ),
  salon: (
    <>
      <Path d="M58 62h84v62H58Z" />
      <Path d="M60 30h80l10 26H50Z" />
      <Path d="M70 56a10 10 0 0 0 20 0L92 30h-16ZM110 56a10 10 0 0 0 20 0L124 30h-16Z" />
      <Path
        d="M50 56a10 10 0 0 0 20 0L76 30h-16ZM90 56a10 10 0 0 0 20 0L108 30h-16ZM130 56a10 10 0 0 0 20 0L140 30h-16Z"
        fill={dark}
      />
      <Path d="M68 124V92a12 12 0 0 1 24 0v32Z" fill={medium} />
      <Rect x={103} y={80} width={29} height={26} rx={4} fill={light} />
      <Path d="M46 124h108" />
    </>
  ),
  serviceCard: (
    <>
      <G transform="rotate(8 100 75)">
        <Rect x={52} y={36} width={104} height={66} rx={10} fill={medium} />
      </G>
      <G transform="rotate(-5 100 75)">
        <Rect x={44} y={48} width={108} height={68} rx={10} />
        <Path d="M57 64h34m-34 10h20" stroke={medium} />
        <Circle cx={64} cy={96} r={8} fill={dark} />
        <Circle cx={87} cy={96} r={8} fill={dark} />
        <Circle cx={110} cy={96} r={8} strokeDasharray="2 5" />
        <Circle cx={133} cy={96} r={8} strokeDasharray="2 5" />
      </G>
    </>
  ),
  voice: (
    <>
      <Path
        d="M62 50q-7 14 0 28M51 42q-11 22 0 44M138 50q7 14 0 28M149 42q11 22 0 44"
        fill="none"
        stroke={dark}
      />
      <Rect x={83} y={26} width={34} height={66} rx={17} />
      <Path d="M83 64h34v11a17 17 0 0 1-34 0Z" fill={dark} />
      <Path d="M94 43h12m-12 10h12" stroke={medium} />
      <Path d="M73 74a27 27 0 0 0 54 0M100 101v16" fill="none" />
      <Rect x={78} y={116} width={44} height={11} rx={5.5} fill={medium} />
    </>
  ),
  wallet: (
    <>
      <G transform="rotate(-12 100 56)">
        <Rect x={62} y={30} width={74} height={48} rx={8} fill={dark} />
        <Path d="M74 42h22" stroke={light} />
      </G>
      <Rect x={50} y={54} width={100} height={68} rx={11} />
      <Path d="M62 110h76" stroke={medium} strokeDasharray="2 7" />
      <Path d="M154 76v24h-26a12 12 0 0 1 0-24Z" fill={medium} />
      <Circle cx={130} cy={88} r={3} />
    </>
  ),
};
