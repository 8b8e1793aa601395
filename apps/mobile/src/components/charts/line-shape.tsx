import { useId } from "react";
import { Circle, Defs, G, LinearGradient, Path, Stop } from "react-native-svg";
import type { LineGeometry } from "../../chart-geometry/line";

export const LINE_WIDTH = 2;

/** A line above its gradient area, inside an `Svg`. */
export function LineShape({
	geometry,
	color,
}: {
	geometry: LineGeometry;
	color: string;
}) {
	const gradientId = useId();
	return (
		<G>
			<Defs>
				<LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
					<Stop offset="0" stopColor={color} stopOpacity={0.32} />
					<Stop offset="1" stopColor={color} stopOpacity={0} />
				</LinearGradient>
			</Defs>
			<Path d={geometry.areaPath} fill={`url(#${gradientId})`} />
			<Path
				d={geometry.linePath}
				fill="none"
				stroke={color}
				strokeWidth={LINE_WIDTH}
				strokeLinecap="round"
				strokeLinejoin="round"
			/>
			{geometry.isolatedPoints.map(([x, y]) => (
				<Circle key={x} cx={x} cy={y} r={LINE_WIDTH} fill={color} />
			))}
		</G>
	);
}
