import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import SignaturePad, { SIGNATURE_ASPECT_RATIO } from './SignaturePad';
import { colors, layout, radius, spacing } from '../../config/theme';
import type { SignatureForm } from '../../hooks/Signing/useSigning';
import AppText from '../Common/AppText';
import Button from '../Common/Button';
import FieldError from '../Common/FieldError';

interface SignatureFieldProps {
  form: SignatureForm;
}

export default function SignatureField({
  form: { control, getValues, setValue },
}: SignatureFieldProps): ReactNode {
  const [method, signerName] = useWatch({ control, name: ['method', 'signerName'] });
  const {
    field: { value: path, onChange },
    fieldState,
  } = useController({ control, name: 'path' });
  const isDrawn = method === 'drawn';
  return (
    <View style={styles.field}>
      <View style={styles.heading}>
        <AppText variant="label" weight="medium" color="textSecondary" style={styles.label}>
          {isDrawn ? 'Draw your signature' : 'Your signature'}
        </AppText>
        <Button
          label={isDrawn ? 'Type instead' : 'Draw instead'}
          variant="text"
          isCompact
          onPress={() => setValue('method', isDrawn ? 'typed' : 'drawn')}
        />
        {isDrawn && <Button label="Clear" variant="text" isCompact onPress={() => onChange('')} />}
      </View>
      <View style={[layout.center, styles.pad]}>
        <View style={styles.baseline} />
        {isDrawn ? (
          // Touch events can outrun renders, so each one extends the form's current value.
          <SignaturePad path={path} onDraw={(commands) => onChange(getValues('path') + commands)} />
        ) : (
          <AppText
            variant="display"
            weight="regular"
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.typedName}
          >
            {signerName}
          </AppText>
        )}
      </View>
      {isDrawn && <FieldError message={fieldState.error?.message} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  label: { flexGrow: 1 },
  pad: {
    aspectRatio: SIGNATURE_ASPECT_RATIO,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.chartMuted,
    borderRadius: radius.lg,
    backgroundColor: colors.background,
  },
  baseline: {
    position: 'absolute',
    left: '8%',
    right: '8%',
    bottom: '24%',
    height: 1,
    backgroundColor: colors.borderStrong,
  },
  typedName: { paddingHorizontal: spacing.xl, fontStyle: 'italic' },
});
