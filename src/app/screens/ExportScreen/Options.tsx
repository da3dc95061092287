import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Plan } from '../../../entities/plan';
import type { ExportChoices } from '../../../usecases/exportText';
import { Row } from '../../components/Row';
import { Segments } from '../../components/Segments';
import { Text } from '../../components/Text';
import { VendorChooser } from '../../components/VendorChooser';
import { SwitchRow } from './SwitchRow';

type Props = { plan: Plan; choices: ExportChoices; onChange: (choices: ExportChoices) => void };

const EVERYONE = { name: 'Everyone' };

export const Options = ({ plan: { event, vendors }, choices, onChange }: Props): ReactElement => (
  <>
    <Row style={styles.row}>
      <Text>For</Text>
      <VendorChooser
        trailing
        label="For"
        vendors={vendors}
        none={EVERYONE}
        vendorId={choices.vendorId}
        onChange={(vendorId) => onChange({ ...choices, vendorId })}
      />
    </Row>
    {choices.vendorId === null && (
      <Row style={[styles.row, styles.grouping]}>
        <Text style={styles.label}>Group by</Text>
        <View style={styles.segments}>
          <Segments
            value={choices.groupBy}
            onChange={(groupBy) => onChange({ ...choices, groupBy })}
            options={[
              { value: 'vendor', label: 'Vendor' },
              { value: 'time', label: 'Time' },
            ]}
          />
        </View>
      </Row>
    )}
    <SwitchRow
      label="Include notes"
      hint={choices.includeNotes && event.notes === null ? 'This event has no notes' : undefined}
      value={choices.includeNotes}
      onChange={(includeNotes) => onChange({ ...choices, includeNotes })}
    />
  </>
);

const styles = StyleSheet.create({
  row: { paddingVertical: 4 },
  grouping: { flexWrap: 'wrap', rowGap: 4 },
  label: { flexGrow: 1 },
  segments: { flexGrow: 1, minWidth: 160, maxWidth: '100%' },
});
