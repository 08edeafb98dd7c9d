import { Stack, type StackProps } from './layout';
import { Ticks, ticksAcross } from './Ticks';
import { PaletteContext, palettes, radius } from './theme';
import { useWidth } from './useWidth';

const PADDING = 20;

/** The graphite panel that holds a screen's main figures. */
export function Readout({ style, children, ...props }: StackProps) {
  const [width, onLayout] = useWidth();
  const { ground, line, edge } = palettes.panel;
  return (
    <PaletteContext value={palettes.panel}>
      <Stack
        gap={16}
        padding={PADDING}
        {...props}
        onLayout={onLayout}
        style={[
          { paddingTop: 28, backgroundColor: ground, borderWidth: 1, borderColor: line, borderRadius: radius.panel },
          style,
        ]}
      >
        <Ticks
          from="top"
          count={ticksAcross(width)}
          color={edge}
          style={{ left: PADDING, right: PADDING, opacity: 0.7 }}
        />
        {children}
      </Stack>
    </PaletteContext>
  );
}
