import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getPromotedDetailFields } from '../../../../functions/domain/contacts/capture';
import { MAX_ITEMS } from '../../../../functions/domain/limits';
import TextField from '../../../components/Form/TextField';
import Button from '../../../components/Ui/Button';
import IconButton from '../../../components/Ui/IconButton';
import { colors } from '../../../theme';

/** Edits the list `name` of additional phones, emails or addresses. `title` names one item. */
const DetailListFields = ({
  form,
  name,
  primaryLabelName,
  title,
  kind,
  labelPlaceholder,
  hasTown = false,
}) => {
  const details = form.values[name];
  const setDetails = value =>
    form.setFieldValue(name, value, form.submitCount > 0);
  const promoteDetail = index =>
    form.setValues({
      ...form.values,
      ...getPromotedDetailFields(form.values, name, index),
    });
  const [hadPrimaryLabel] = useState(form.values[primaryLabelName] !== '');
  const blankDetail = { label: '', value: '', ...(hasTown && { town: '' }) };

  return (
    <>
      {(hadPrimaryLabel || details.length > 0) && (
        <TextField
          form={form}
          name={primaryLabelName}
          label={`Main ${title.toLowerCase()} label`}
          placeholder={labelPlaceholder}
        />
      )}
      {details.map((detail, index) => {
        // The primary value is number 1.
        const itemTitle = `${title} ${index + 2}`;
        const path = `${name}.${index}`;
        return (
          <View key={index} style={styles.item}>
            <TextField
              form={form}
              name={`${path}.value`}
              label={itemTitle}
              kind={kind}
              multiline={hasTown}
              accessory={
                <IconButton
                  label={`Remove ${itemTitle}`}
                  icon={X}
                  onPress={() =>
                    setDetails(details.filter(other => other !== detail))
                  }
                />
              }
            />
            {hasTown && (
              <TextField
                form={form}
                name={`${path}.town`}
                label={`${itemTitle} town`}
                kind="name"
              />
            )}
            <TextField
              form={form}
              name={`${path}.label`}
              label={`${itemTitle} label`}
              placeholder={labelPlaceholder}
            />
            {!hasTown && detail.value !== '' && (
              <Button
                label={`Make this the main ${title.toLowerCase()}`}
                variant="link"
                onPress={() => promoteDetail(index)}
              />
            )}
          </View>
        );
      })}
      {details.length < MAX_ITEMS.contactDetails && (
        <Button
          label={`Add another ${title.toLowerCase()}`}
          icon={Plus}
          variant="dashed"
          onPress={() => setDetails([...details, blankDetail])}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  item: {
    gap: 12,
    paddingTop: 12,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
});

export default DetailListFields;
