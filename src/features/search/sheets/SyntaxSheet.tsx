import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { QUERY_SYNTAXES } from '../../../engine/query/SearchQuery';
import { useSheetRoute } from '../../../state/useSheetRoute';
import { BottomSheet, Button, createThemedStyles, ListGroup, ListItem, radii } from '../../../ui';
import { SYNTAX_LABELS } from '../../../ui/format';
import { ExampleChip } from '../query/ExampleChip';
import { SYNTAX_HELP } from '../query/syntaxes';
import { useSearchSession, useSearchState } from '../SearchSessionContext';
import { parseTokenGap, TokenGapStepper } from './TokenGapStepper';

export function SyntaxSheet() {
  const styles = useStyles();
  const sheetProps = useSheetRoute();
  const { changeOptions } = useSearchSession();
  const query = useSearchState((state) => state.query);
  const [selectedSyntax, setSelectedSyntax] = useState(query.syntax);
  const [tokenGapText, setTokenGapText] = useState(String(query.maxTokenGap));
  const typedTokenGap = parseTokenGap(tokenGapText);
  const maxTokenGap = typedTokenGap ?? query.maxTokenGap;

  // However the sheet closes, the choice applies once, so that trying options fills no history.
  useEffect(() => {
    if (!sheetProps.isOpen) {
      changeOptions({ syntax: selectedSyntax, maxTokenGap });
    }
  }, [sheetProps.isOpen, changeOptions, selectedSyntax, maxTokenGap]);

  return (
    <BottomSheet
      {...sheetProps}
      title="How to search"
      footer={
        <Button
          size="footer"
          label="Done"
          isDisabled={selectedSyntax === 'proximity' && typedTokenGap === null}
          onPress={sheetProps.onRequestClose}
        />
      }
    >
      <ListGroup role="radiogroup">
        {QUERY_SYNTAXES.map((syntax) => {
          const isSelected = syntax === selectedSyntax;
          return (
            <View key={syntax} style={isSelected && styles.selectedOption}>
              <ListItem
                title={SYNTAX_LABELS[syntax]}
                description={SYNTAX_HELP[syntax].description}
                value={
                  <ExampleChip
                    text={SYNTAX_HELP[syntax].example}
                    backgroundColor={isSelected ? 'surfaceBright' : 'surfaceContainer'}
                  />
                }
                control="radio"
                isChecked={isSelected}
                onPress={() => setSelectedSyntax(syntax)}
              />
              {isSelected && syntax === 'proximity' && (
                <TokenGapStepper text={tokenGapText} onChangeText={setTokenGapText} />
              )}
            </View>
          );
        })}
      </ListGroup>
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  selectedOption: { borderRadius: radii.groupItem, backgroundColor: colors.secondaryContainer },
}));
