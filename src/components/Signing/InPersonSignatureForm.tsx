import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import PdfPages from './PdfPages';
import SignatureField from './SignatureField';
import type { SigningPreview } from '../../api/generated';
import { layout, spacing } from '../../config/theme';
import { useSignatureForm } from '../../hooks/Signing/useSigning';
import { formatDate } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import AppText from '../Common/AppText';
import FormScreen from '../Common/FormScreen';
import FormTextField from '../Common/FormTextField';
import SectionHeader from '../Common/SectionHeader';
import LineList from '../Sales/LineList';

interface InPersonSignatureFormProps {
  signingRequestId: string;
  preview: SigningPreview;
}

export default function InPersonSignatureForm({
  signingRequestId,
  preview,
}: InPersonSignatureFormProps): ReactNode {
  const form = useSignatureForm(signingRequestId, preview);
  const { title, senderName, quotation, pdf } = preview;
  return (
    <FormScreen
      title="Review and sign"
      subtitle={`From ${senderName}`}
      form={form}
      submitLabel={quotation ? 'Sign quotation' : 'Sign document'}
      isPadded={false}
      discardTitle="Leave without signing?"
      discardMessage="The signature hasn’t been saved."
      offlineMessage="Signing needs a connection."
    >
      <View style={[layout.screenContent, styles.heading]}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        {quotation && (
          <AppText variant="label" color="textMuted">
            {joinDetails(
              `For ${quotation.buyer.name}`,
              `Valid until ${formatDate(quotation.deadline)}`,
            )}
          </AppText>
        )}
      </View>
      {quotation && <LineList document={quotation} />}
      {pdf && <PdfPages pageUrls={pdf.pageUrls} />}
      <SectionHeader title="Signature" />
      <View style={layout.screenContent}>
        <FormTextField
          control={form.control}
          name="signerName"
          label="Full name"
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
        />
        <SignatureField form={form} />
        <AppText variant="caption" color="textMuted" align="center">
          Signing records your name, signature and the time.
        </AppText>
      </View>
    </FormScreen>
  );
}

const styles = StyleSheet.create({ heading: { gap: spacing.xxs } });
