import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDateTime } from '../../../../functions/domain/dates';
import Sheet from '../../../components/Modal/Sheet';
import AppText from '../../../components/Ui/AppText';
import Banner from '../../../components/Ui/Banner';
import Button from '../../../components/Ui/Button';
import ErrorBanner from '../../../components/Ui/ErrorBanner';
import { useAccount } from '../../../context/AccountContext';
import { useResolveNoteVersions } from '../../../services/api/notesApi';
import { colors, tones } from '../../../theme';

/** Shows `note`, highlighting the words that `otherNote` lacks. */
const Version = ({ title, note, otherNote, disabled, onKeep }) => {
  const { timezone } = useAccount();
  const otherWords = new Set(otherNote.body.split(/\s+/));
  return (
    <View role="group" aria-label={title} style={styles.version}>
      <AppText variant="secondary">
        {title} · {formatDateTime(note.updatedAt, timezone)}
      </AppText>
      <AppText selectable>
        {note.body.split(/(\s+)/).map((token, index) =>
          token.trim() === '' || otherWords.has(token) ? (
            token
          ) : (
            <AppText key={index} variant="rowTitle" style={styles.difference}>
              {token}
            </AppText>
          ),
        )}
      </AppText>
      <Button
        label="Keep this one"
        variant="outline"
        disabled={disabled}
        onPress={() => onKeep(note.body)}
      />
    </View>
  );
};

/** Says that `note` has another `version`, and lets the Pro compare them and choose. */
const NoteConflictNotice = ({ note, version }) => {
  const [isOpen, setIsOpen] = useState(false);
  const {
    mutate: resolveVersions,
    isPending,
    error,
  } = useResolveNoteVersions();
  const keepBody = keptBody => resolveVersions({ note, version, keptBody });
  return (
    <>
      <Banner
        text="A note has two versions."
        action={{ label: 'Compare', onPress: () => setIsOpen(true) }}
      />
      {isOpen && (
        <Sheet
          title="Two versions of a note"
          onClose={() => setIsOpen(false)}
          footer={
            <>
              <ErrorBanner error={error} />
              <Button
                label="Keep both"
                disabled={isPending}
                onPress={() => keepBody(null)}
              />
            </>
          }
        >
          <AppText variant="secondary">
            It was edited on two devices. The differences are marked.
          </AppText>
          <Version
            title="Current version"
            note={note}
            otherNote={version}
            disabled={isPending}
            onKeep={keepBody}
          />
          <Version
            title="Other version"
            note={version}
            otherNote={note}
            disabled={isPending}
            onKeep={keepBody}
          />
        </Sheet>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  version: {
    gap: 8,
    padding: 12,
    borderRadius: 10,
    backgroundColor: colors.page,
  },
  difference: { color: tones.amber.text, backgroundColor: tones.amber.fill },
});

export default NoteConflictNotice;
