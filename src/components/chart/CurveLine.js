import { memo, useId } from 'react';
import { ClipPath, Defs, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../contexts/ThemeContext.js';
import { getAreaPath, getCurvePaths, getWholePath } from './curvePaths.js';

/** One curve. `emphasis` is 'selected', 'faded' or 'normal'. */
export const CurveLine = memo(function CurveLine({ curve, layout, color, emphasis }) {
  const paths = getCurvePaths(curve, layout);
  const isFaded = emphasis === 'faded';
  const isToxic = curve.mtcMgL !== null && curve.peak.concentrationMgL > curve.mtcMgL;

  return (
    <G
      fill="none"
      stroke={color}
      strokeWidth={isFaded ? 1.5 : 2.5}
      strokeLinecap="round"
      strokeLinejoin="round"
      opacity={isFaded ? 0.4 : 1}
    >
      {emphasis === 'selected' && (
        <Path d={getAreaPath(curve, layout)} fill={color} stroke="none" opacity={0.12} />
      )}
      {paths.baseline && <Path d={paths.baseline} strokeWidth={1.25} opacity={0.6} />}
      {paths.taken && <Path d={paths.taken} />}
      {paths.planned && <Path d={paths.planned} strokeDasharray="3 6" />}
      {isToxic && (
        <ToxicSegment
          path={getWholePath(curve, layout)}
          width={layout.plot.right}
          toxicY={layout.getY(curve.mtcMgL / curve.mecMgL)}
        />
      )}
    </G>
  );
});

/** Redraws the part of `path` above `toxicY` in the danger colour. */
function ToxicSegment({ path, width, toxicY }) {
  const { colors } = useTheme();
  const clipId = useId();
  return (
    <>
      <Defs>
        <ClipPath id={clipId}>
          <Rect width={width} height={Math.max(toxicY, 0)} />
        </ClipPath>
      </Defs>
      <Path d={path} stroke={colors.danger} strokeWidth={3} clipPath={`url(#${clipId})`} />
    </>
  );
}
