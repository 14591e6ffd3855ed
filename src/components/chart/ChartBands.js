import { Line, Rect } from 'react-native-svg';
import { useTheme } from '../../contexts/ThemeContext.js';

/** The effective band, the toxic zone when it is in range, and the time axis. */
export function ChartBands({ layout: { plot, getY, toxicRatio } }) {
  const { colors } = useTheme();
  return (
    <>
      <Band plot={plot} edgeY={getY(1)} fill={colors.brandSurface} stroke={colors.brand} />
      {toxicRatio !== null && (
        <Band
          plot={plot}
          edgeY={getY(toxicRatio)}
          fill={colors.dangerSurface}
          stroke={colors.danger}
        />
      )}
      <Line
        x1={plot.left}
        x2={plot.right}
        y1={plot.bottom}
        y2={plot.bottom}
        stroke={colors.outline}
      />
    </>
  );
}

function Band({ plot, edgeY, fill, stroke }) {
  return (
    <>
      <Rect
        x={plot.left}
        y={plot.top}
        width={plot.right - plot.left}
        height={edgeY - plot.top}
        fill={fill}
      />
      <Line x1={plot.left} x2={plot.right} y1={edgeY} y2={edgeY} stroke={stroke} opacity={0.5} />
    </>
  );
}
