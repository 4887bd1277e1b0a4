import { useState } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Text } from '@/components/Text';
import { COLORS } from '@/theme/colors';
import { radius, spacing } from '@/theme/tokens';

import type { Scenario, ScenarioStore } from './scenario';
import type { SeedName } from './seed/allSeeds';

const SCENARIO_VALUES: { [Key in keyof Scenario]?: readonly Scenario[Key][] } = {
  isOnline: [true, false],
  cameraPermission: ['granted', 'denied'],
  photoPermission: ['granted', 'denied'],
  hasAr: [true, false],
  hasLidar: [true, false],
  isTrackingLost: [false, true],
  isStorageFull: [false, true],
  scanOutcome: ['success', 'failure'],
  purchaseOutcome: ['success', 'cancel', 'failure', 'delayed'],
};

const OFFERED_SEEDS: readonly SeedName[] = ['seedModels', 'seedFurnishedFlat'];

interface DevPanelProps {
  scenario: ScenarioStore;
  onSeed: (name: SeedName) => void;
}

/** A tab at the screen's edge that selects what the fakes simulate, and adds sample data. */
export function DevPanel({ scenario, onSeed }: DevPanelProps) {
  const [isOpen, setIsOpen] = useState(false);
  const currentValues: Record<string, unknown> = { ...useStore(scenario) };
  const togglePanel = () => {
    setIsOpen(!isOpen);
  };

  if (!isOpen) {
    return (
      <Pressable
        role="button"
        aria-label="Simulation settings"
        hitSlop={8}
        onPress={togglePanel}
        style={styles.tab}
      >
        <Text variant="captionStrong">dev</Text>
      </Pressable>
    );
  }

  return (
    <Modal onRequestClose={togglePanel}>
      <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
        <Text variant="title">Simulation</Text>
        {Object.entries(SCENARIO_VALUES).map(([key, values]) => (
          <View key={key} style={styles.row}>
            <Text style={styles.name}>{key}</Text>
            {values.map((value) => (
              <PanelButton
                key={String(value)}
                label={String(value)}
                isSelected={currentValues[key] === value}
                onPress={() => {
                  scenario.setState({ [key]: value });
                }}
              />
            ))}
          </View>
        ))}
        <View style={styles.row}>
          <Text style={styles.name}>Sample data</Text>
          {OFFERED_SEEDS.map((name) => (
            <PanelButton
              key={name}
              label={name}
              onPress={() => {
                onSeed(name);
              }}
            />
          ))}
        </View>
        <PanelButton label="Close" isSelected onPress={togglePanel} />
      </ScrollView>
    </Modal>
  );
}

function PanelButton(props: { label: string; isSelected?: boolean; onPress: () => void }) {
  return (
    <Pressable
      role="button"
      onPress={props.onPress}
      style={[styles.button, props.isSelected && styles.selected]}
    >
      <Text variant="bodyStrong" color={props.isSelected ? 'background' : 'textPrimary'} isCentered>
        {props.label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tab: {
    position: 'absolute',
    right: -8,
    top: '45%',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.small,
    backgroundColor: COLORS.dark.overlay,
    transform: [{ rotate: '90deg' }],
  },
  panel: { backgroundColor: COLORS.dark.background },
  content: { gap: spacing.md, padding: spacing.page, paddingVertical: 64 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  name: { flexGrow: 1 },
  button: {
    padding: spacing.md,
    borderRadius: radius.button,
    backgroundColor: COLORS.dark.surfaceRaised,
  },
  selected: { backgroundColor: COLORS.dark.textPrimary },
});
