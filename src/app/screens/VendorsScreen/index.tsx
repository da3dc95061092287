import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Vendor } from '../../../entities/plan';
import { refuseAnotherVendor } from '../../../usecases/edits/edit';
import { countTasksOf, leastUsedColour, type VendorDraft } from '../../../usecases/edits/vendorEdits';
import { taskCountText } from '../../../usecases/phrases';
import { byName } from '../../../usecases/runSheet';
import { Button } from '../../components/Button';
import { ChangeBar } from '../../components/ChangeBar';
import { DiscardConfirmation } from '../../components/DiscardConfirmation';
import { Dot } from '../../components/Dot';
import { Footer } from '../../components/Footer';
import { Icon } from '../../components/Icon';
import { LeaveGuard } from '../../components/LeaveGuard';
import { List } from '../../components/List';
import { Notice } from '../../components/Notice';
import { Problem } from '../../components/Problem';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useTheme } from '../../contexts/theme';
import { withPlan } from '../../navigation/withPlan';
import { VendorEditor } from './VendorEditor';

export const VendorsScreen = withPlan<'Vendors'>(({ navigation, scheduled }) => {
  const { plan } = scheduled;
  const theme = useTheme();
  const vendors = useMemo(() => [...plan.vendors].sort(byName), [plan.vendors]);
  const [editing, setEditing] = useState<VendorDraft | null>(null);
  const [changed, setChanged] = useState(false);
  const [wanted, setWanted] = useState<Vendor | null>(null);
  const [triedAdding, setTriedAdding] = useState(false);

  const unsaved = editing !== null && changed;
  const full = refuseAnotherVendor(plan);

  const add = () => {
    setTriedAdding(!!full);
    if (!full) setEditing({ id: null, name: '', colour: leastUsedColour(plan.vendors) });
  };

  const renderVendor = ({ item: vendor }: { item: Vendor }) => {
    const isOpen = vendor.id === editing?.id;
    return (
      <Row
        testID="vendor-row"
        accessibilityHint="Renames or deletes the vendor"
        onPress={() => !isOpen && (unsaved ? setWanted : setEditing)(vendor)}
        style={isOpen && { backgroundColor: theme.accentTint }}
      >
        <Dot colour={vendor.colour} />
        <Text weight="semibold" style={styles.name}>
          {vendor.name}
        </Text>
        <Text size="small" tone="muted">
          {taskCountText(countTasksOf(plan, vendor.id))}
        </Text>
      </Row>
    );
  };

  return (
    <Screen title="Vendors" onBack={navigation.goBack}>
      {plan.vendors.length === 0 && !editing ? (
        <Notice
          picture={<Icon name="truck" size={56} tone="muted" />}
          title="No vendors yet"
          message="Add them here, or type their names as you enter tasks."
        />
      ) : (
        <List data={vendors} renderItem={renderVendor} style={styles.list} />
      )}
      {editing ? (
        <VendorEditor
          key={editing.id}
          plan={plan}
          initial={editing}
          onChanged={setChanged}
          onClose={() => setEditing(null)}
        />
      ) : (
        <Footer>
          <ChangeBar scheduled={scheduled} />
          <Problem text={triedAdding ? full?.refusal : null} />
          <Button icon="add" onPress={add}>
            Add vendor
          </Button>
        </Footer>
      )}
      {wanted && <DiscardConfirmation onDiscard={() => setEditing(wanted)} onClose={() => setWanted(null)} />}
      <LeaveGuard changed={unsaved} />
    </Screen>
  );
});

const styles = StyleSheet.create({
  list: { flex: 1 },
  name: { flex: 1 },
});
