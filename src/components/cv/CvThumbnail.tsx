import type { ReactElement } from 'react';
import Svg, { Circle, G, Rect } from 'react-native-svg';
import type { CvTemplateId } from '../../services/cv/cvContent';
import { lightColors as colors } from '../../theme/colors';

const PAGE_WIDTH = 70;
const PAGE_HEIGHT = 99;
const LINE_WIDTHS = [50, 36, 44];
const SECTION_TOPS = {
  classic: [24, 42, 60, 78],
  modern: [26, 44, 62, 80],
  compact: [20, 35, 50, 65, 80],
};

interface CvThumbnailProps {
  templateId: CvTemplateId;
  width?: number;
}

const HEADERS: Record<CvTemplateId, ReactElement> = {
  classic: (
    <>
      <Rect x={22} y={8} width={26} height={3.5} fill={colors.textPrimary} />
      <Rect x={17} y={14} width={36} height={1.2} fill={colors.borderStrong} />
    </>
  ),
  modern: (
    <>
      <Rect
        x={0.5}
        y={0.5}
        width={69}
        height={20}
        rx={2.5}
        fill={colors.accentSubtle}
      />
      <Rect x={7} y={6} width={26} height={3.5} fill={colors.textPrimary} />
      <Rect x={7} y={12.5} width={32} height={1.2} fill={colors.borderStrong} />
      <Circle cx={57} cy={10.5} r={6} fill={colors.accent} />
    </>
  ),
  compact: (
    <>
      <Rect x={7} y={6} width={22} height={3.2} fill={colors.info} />
      <Rect x={7} y={11.5} width={32} height={1.2} fill={colors.borderStrong} />
      <Rect x={7} y={15.5} width={56} height={0.8} fill={colors.info} />
    </>
  ),
};

const HEADINGS: Record<CvTemplateId, ReactElement> = {
  classic: (
    <>
      <Rect width={14} height={1.8} fill={colors.textPrimary} />
      <Rect y={3} width={56} height={0.5} fill={colors.textPrimary} />
    </>
  ),
  modern: (
    <>
      <Rect y={1} width={16} height={2.4} fill={colors.accent} />
      <Rect x={1} width={14} height={1.8} fill={colors.textPrimary} />
    </>
  ),
  compact: (
    <>
      <Rect width={56} height={4} fill={colors.infoSubtle} />
      <Rect x={1} y={1.2} width={13} height={1.6} fill={colors.info} />
    </>
  ),
};

/** A decorative miniature of a template. Like the PDF, it is the same in both themes. */
export function CvThumbnail({
  templateId,
  width = 34,
}: CvThumbnailProps): ReactElement {
  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * PAGE_HEIGHT) / PAGE_WIDTH}
      viewBox={`0 0 ${PAGE_WIDTH} ${PAGE_HEIGHT}`}
    >
      <Rect
        x={0.5}
        y={0.5}
        width={69}
        height={98}
        rx={3}
        fill={colors.paper}
        stroke={colors.border}
      />
      {HEADERS[templateId]}
      {SECTION_TOPS[templateId].map(top => (
        <G key={top} transform={`translate(7 ${top})`}>
          {HEADINGS[templateId]}
          {LINE_WIDTHS.map((lineWidth, index) => (
            <Rect
              key={lineWidth}
              y={6 + index * 2.8}
              width={lineWidth}
              height={1}
              fill={colors.onPrimarySecondary}
            />
          ))}
        </G>
      ))}
    </Svg>
  );
}
