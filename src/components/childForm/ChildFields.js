import { useTranslation } from 'react-i18next';
import { MAX_CHILD_NAME_LENGTH } from '../../constants/limits';
import Section from '../Section';
import TextField from '../TextField';
import ColorPicker from './ColorPicker';

/** The name and color fields. `form` comes from `useChildForm`. */
export default function ChildFields({ form }) {
  const { t } = useTranslation();
  const { nameFieldRef, name, color, errorCode, otherChildren, setName, setColor } = form;
  return (
    <>
      <Section label={t('childEditor.name')}>
        <TextField
          ref={nameFieldRef}
          label={t('childEditor.name')}
          placeholder={t('childEditor.namePlaceholder')}
          value={name}
          error={errorCode && t(`validation.${errorCode}`, { nameLength: MAX_CHILD_NAME_LENGTH })}
          characterLimit={MAX_CHILD_NAME_LENGTH}
          autoCapitalize="words"
          returnKeyType="done"
          onChangeText={setName}
        />
      </Section>
      <Section label={t('childEditor.color')}>
        <ColorPicker selectedColor={color} otherChildren={otherChildren} onSelect={setColor} />
      </Section>
    </>
  );
}
