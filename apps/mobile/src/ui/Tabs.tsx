import { ScrollView, View } from 'react-native';
import { choiceKeys, choiceTabStop } from './keyboard/keys';
import { Row } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { size, useTheme } from './theme';

interface TabsProps<Value> {
  options: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
}

export function Tabs<Value extends string>({ options, value, onChange }: TabsProps<Value>) {
  const { colors } = useTheme();
  return (
    <View>
      <View style={{ position: 'absolute', left: 0, right: 0, bottom: 0, height: 1, backgroundColor: colors.line }} />
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <Row gap={0} role="tablist" {...choiceKeys}>
          {options.map((option) => {
            const selected = option.value === value;
            return (
              <Touchable
                key={option.value}
                role="tab"
                aria-selected={selected}
                {...choiceTabStop(selected)}
                onPress={() => onChange(option.value)}
                style={{
                  flexDirection: 'row',
                  alignItems: 'center',
                  gap: 6,
                  minHeight: size.target,
                  paddingHorizontal: 14,
                  borderBottomWidth: 3,
                  borderBottomColor: selected ? colors.action : 'transparent',
                }}
              >
                <Text strong tone={selected ? 'text' : 'muted'}>
                  {option.label}
                </Text>
                {option.count !== undefined && (
                  <Text variant="small" mono tone="muted">
                    {option.count}
                  </Text>
                )}
              </Touchable>
            );
          })}
        </Row>
      </ScrollView>
    </View>
  );
}
