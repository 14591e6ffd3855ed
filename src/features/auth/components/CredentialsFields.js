import { FormTextField } from '../../../components/ui/index.js';

/** The fields of `hcpCredentialsSchema`. */
export function CredentialsFields({ control }) {
  return (
    <>
      <FormTextField
        control={control}
        name="licenceNumber"
        label="Licence number"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormTextField control={control} name="specialty" label="Specialty" />
    </>
  );
}
