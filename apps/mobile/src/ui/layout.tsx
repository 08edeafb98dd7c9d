import { Children, cloneElement, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { sharedStyle } from './shared-style';
import { useIsLargeText } from './text-scale';
import { useTheme } from './theme';

export interface StackProps extends ViewProps {
  /** In points, on the 4-point grid. */
  gap?: number;
  padding?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the room that is left in its parent. */
  grow?: boolean;
}

const stackStyle = sharedStyle(
  (
    gap: number,
    padding?: number,
    alignItems?: StackProps['align'],
    justifyContent?: StackProps['justify'],
    grow?: boolean,
  ) => ({
    gap,
    padding,
    alignItems,
    justifyContent,
    ...(grow && { flex: 1, minWidth: 0, minHeight: 0 }),
  }),
);
const rowStyle = sharedStyle(
  (wrap?: boolean): ViewStyle => ({ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }),
);
const dividerStyle = sharedStyle((backgroundColor: string) => ({ height: 1, backgroundColor }));

export function Stack({ gap = 12, padding, align, justify, grow, style, ...props }: StackProps) {
  return <View {...props} style={[stackStyle(gap, padding, align, justify, grow), style]} />;
}

type RowProps = StackProps & { wrap?: boolean };
type Child = Pick<StackProps, 'grow' | 'style'>;

const grows = (child: ReactNode): child is ReactElement<Child> =>
  isValidElement<Child>(child) && Boolean(child.props.grow);

/** About a dozen letters at double size. */
const GROWING_WIDTH = 190;

/**
 * With large text, whatever stands beside a growing child goes to the next line before it squeezes that child.
 * Rows with no gap, or that stretch, are the frames of charts and pages, and stay as they are.
 */
function reflowed({ children, ...props }: RowProps): RowProps {
  if (props.gap === 0 || props.align === 'stretch') return { ...props, children };
  const wrap = props.wrap || props.justify === 'space-between' || Children.toArray(children).some(grows);
  const widened = Children.map(children, (child) =>
    grows(child) ? cloneElement(child, { style: [{ flexBasis: GROWING_WIDTH }, child.props.style] }) : child,
  );
  return { ...props, wrap, children: widened, style: [{ maxWidth: '100%' }, props.style] };
}

export function Row(given: RowProps) {
  const { gap = 8, align = 'center', wrap, style, ...props } = useIsLargeText() ? reflowed(given) : given;
  return <Stack {...props} gap={gap} align={align} style={[rowStyle(wrap), style]} />;
}

export function Divider() {
  return <View style={dividerStyle(useTheme().colors.line)} />;
}
