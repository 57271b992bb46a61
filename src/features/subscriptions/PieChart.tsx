import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle, G } from "react-native-svg";

const SIZE = 104;
const RING_WIDTH = 20;
const CENTER = SIZE / 2;
const RING_RADIUS = CENTER - RING_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const GAP_LENGTH = 2;
const MIN_SLICE_LENGTH = 1;

export interface PieSlice {
  id: string;
  color: string;
  /** Between 0 and 1. The shares of a chart add up to 1. */
  share: number;
}

/** Starts at the top and runs clockwise. The legend beside it gives the values to a screen reader. */
export function PieChart({ label, slices }: { label: string; slices: PieSlice[] }): ReactNode {
  const gapLength = slices.length > 1 ? GAP_LENGTH : 0;
  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={SIZE} height={SIZE}>
        <G fill="none" strokeWidth={RING_WIDTH}>
          {slices.map(({ id, color, share }, sliceIndex) => {
            const precedingShare = slices.slice(0, sliceIndex).reduce((sum, slice) => sum + slice.share, 0);
            return (
              <Circle
                key={id}
                cx={CENTER}
                cy={CENTER}
                r={RING_RADIUS}
                stroke={color}
                strokeDasharray={[
                  Math.max(MIN_SLICE_LENGTH, share * CIRCUMFERENCE - gapLength),
                  CIRCUMFERENCE,
                ]}
                transform={`rotate(${precedingShare * 360 - 90} ${CENTER} ${CENTER})`}
              />
            );
          })}
        </G>
      </Svg>
    </View>
  );
}
