import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FileAssetResponse } from '../../api/generated';
import { layout, radius, sizes } from '../../config/theme';
import { useDisclosure } from '../../hooks/Common/useDisclosure';
import { useUploadLogo } from '../../hooks/Sales/useBillingProfile';
import Button from '../Common/Button';
import Field from '../Common/Field';
import FileSourceSheet from '../Common/FileSourceSheet';
import Thumbnail from '../Common/Thumbnail';

interface LogoFieldProps {
  savedLogo: FileAssetResponse | null;
  fileId: string | null;
  error: string | undefined;
  onChange: (fileId: string | null) => void;
}

export default function LogoField({
  savedLogo,
  fileId,
  error,
  onChange,
}: LogoFieldProps): ReactNode {
  const sourceSheet = useDisclosure();
  const [logo, setLogo] = useState(savedLogo);
  const uploadLogo = useUploadLogo((file) => {
    setLogo(file);
    onChange(file.id);
  });
  return (
    <Field label="Logo" detail="Optional" error={error}>
      <View style={layout.row}>
        {fileId && logo && <Thumbnail file={logo} style={styles.logo} />}
        <Button
          label={fileId ? 'Change logo' : 'Add logo'}
          icon="image-outline"
          variant="secondary"
          isLoading={uploadLogo.isPending}
          onPress={sourceSheet.open}
        />
      </View>
      <FileSourceSheet
        isOpen={sourceSheet.isOpen}
        isSinglePhoto
        extraActions={[
          fileId !== null && {
            label: 'Remove logo',
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: () => onChange(null),
          },
        ]}
        onPick={([file]) => file && uploadLogo.mutate(file)}
        onClose={sourceSheet.close}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  logo: { width: sizes.control, height: sizes.control, borderRadius: radius.md },
});
