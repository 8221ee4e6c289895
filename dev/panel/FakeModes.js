import { useState } from 'react';
import { View } from 'react-native';
import Chip from '../../src/components/Chip';
import Section from '../../src/components/Section';
import { useServices } from '../../src/hooks/useServices';
import { commonStyles } from '../../src/styles/commonStyles';

function ModePicker({ name, fake }) {
  const [selectedMode, setSelectedMode] = useState(fake.getMode);

  function selectMode(mode) {
    fake.setMode(mode);
    setSelectedMode(mode);
  }

  return (
    <Section label={name}>
      <View role="radiogroup" aria-label={name} style={commonStyles.wrappingRow}>
        {fake.modes.map((mode) => (
          <Chip
            key={mode}
            label={mode}
            isSelected={mode === selectedMode}
            onPress={() => selectMode(mode)}
          />
        ))}
      </View>
    </Section>
  );
}

/** Switches the behavior of every service that is a fake with modes. */
export default function FakeModes() {
  const services = useServices();
  return Object.entries({ ...services, ...services.sharingProviders })
    .filter(([, service]) => service?.modes)
    .map(([name, fake]) => <ModePicker key={name} name={name} fake={fake} />);
}
