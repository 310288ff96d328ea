import { useState } from 'react';
import { Keyboard } from 'react-native';
import {
  BarcodeScanner,
  type CameraFailure,
} from '../../components/BarcodeScanner';
import { Button } from '../../components/Button';
import { LoadingState } from '../../components/LoadingState';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { showToast } from '../../hooks/toastStore';
import { useSearchResults } from '../../hooks/useSearch';
import { ResultsView } from './ResultsView';
import { SearchHeader } from './SearchHeader';
import { SearchStart } from './SearchStart';

const CAMERA_FAILURE_MESSAGES: Record<CameraFailure, string> = {
  denied: "Camera access is off. Type the barcode's number instead.",
  unavailable: "The camera isn't available. Type the barcode's number instead.",
};

export function SearchScreen() {
  const [query, setQuery] = useState('');
  const [isScanning, setIsScanning] = useState(false);
  const resultsQuery = useSearchResults(query);

  function changeQuery(text: string) {
    setIsScanning(false);
    setQuery(text);
  }

  function startScan() {
    Keyboard.dismiss();
    setIsScanning(true);
  }

  function reportCameraFailure(failure: CameraFailure) {
    setIsScanning(false);
    showToast(CAMERA_FAILURE_MESSAGES[failure]);
  }

  function renderBody() {
    if (isScanning) {
      return (
        <BarcodeScanner
          onScan={barcode => changeQuery(barcode.value)}
          onUnavailable={reportCameraFailure}
        />
      );
    }
    if (query.trim() === '') {
      return (
        <SearchStart onSelectQuery={changeQuery} onStartScan={startScan} />
      );
    }
    return (
      <QueryView query={resultsQuery}>
        {results =>
          // The blank query's results remain until the first keystroke's arrive.
          results.query === '' ? (
            <LoadingState />
          ) : (
            <ResultsView results={results} />
          )
        }
      </QueryView>
    );
  }

  return (
    <Screen
      header={<SearchHeader query={query} onChangeQuery={changeQuery} />}
      footer={
        isScanning && (
          <Button
            variant="outlined"
            label="Stop scanning"
            onPress={() => setIsScanning(false)}
          />
        )
      }
    >
      {renderBody()}
    </Screen>
  );
}
