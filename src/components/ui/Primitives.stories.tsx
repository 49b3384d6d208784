import type { Meta, StoryObj } from '@storybook/react';
import BedDouble from 'lucide-react-native/icons/bed-double';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Plane from 'lucide-react-native/icons/plane';
import Plus from 'lucide-react-native/icons/plus';

import { ScreenBody, StackHeader } from '@/components/common';
import { ConfirmDialog } from '@/components/modals';
import { noop } from '@dev/stories/noop';

import { Badge, Button, Card, Chip, Row, SegmentedControl, TextField } from '.';

export default { title: 'Primitives' } satisfies Meta;

export const Controls: StoryObj = {
  render: () => (
    <>
      <StackHeader title="Primitives" subtitle="Buttons, fields and labels" onBack={noop} />
      <ScreenBody>
        <Card>
          <SegmentedControl
            options={[
              { value: 'flight', label: 'Flights', icon: Plane },
              { value: 'hotel', label: 'Hotels', icon: BedDouble },
            ]}
            value="flight"
            onChange={noop}
          />
          <TextField label="Title" value="Rome in spring" onChangeText={noop} />
          <TextField label="E-mail" value="maya@" error="Enter a whole address." onChangeText={noop} />
          <Row gap="sm" wrap>
            {(['neutral', 'accent', 'success', 'warning', 'danger', 'hotel', 'deal'] as const).map(tone => (
              <Badge key={tone} tone={tone} label={tone} />
            ))}
          </Row>
          <Row gap="sm" wrap>
            <Chip label="Off" onPress={noop} />
            <Chip label="On" isSelected onPress={noop} />
            <Chip label="Chosen" role="radio" isSelected onPress={noop} />
            <Button label="Add" size="small" variant="secondary" icon={Plus} onPress={noop} />
          </Row>
          <Button label="Primary" onPress={noop} />
          <Button label="Secondary" variant="secondary" onPress={noop} />
          <Button label="Loading" isLoading onPress={noop} />
        </Card>
      </ScreenBody>
    </>
  ),
};

export const Dialog: StoryObj = {
  render: () => (
    <ConfirmDialog
      isOpen
      icon={CircleAlert}
      title="Delete this trip?"
      message="Its bookings are removed from Farewing but not cancelled."
      cancelLabel="Keep it"
      confirm={{ label: 'Delete', variant: 'danger', onPress: noop }}
      onClose={noop}
    />
  ),
};
