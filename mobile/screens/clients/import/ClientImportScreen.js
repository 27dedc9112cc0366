import {useState} from 'react';

import ColumnsStep from './ColumnsStep';
import FileStep from './FileStep';
import PreviewStep from './PreviewStep';
import ResultStep from './ResultStep';
import {suggestMapping} from '../../../src/import/columnMapping';
import {restrictScreen} from '../../staff/restrictScreen';

const ClientImportScreen = () => {
  const [file, setFile] = useState(null);
  const [mapping, setMapping] = useState(null);
  const [preview, setPreview] = useState(null);
  const [result, setResult] = useState(null);

  const handleFileRead = readFile => {
    setFile(readFile);
    setMapping(suggestMapping(readFile.table.headers));
  };

  if (result) {
    return <ResultStep {...result} />;
  }
  if (preview) {
    return (
      <PreviewStep preview={preview} onChange={setPreview} onBack={() => setPreview(null)} onImported={setResult} />
    );
  }
  if (file) {
    return (
      <ColumnsStep
        file={file}
        mapping={mapping}
        onChange={setMapping}
        onBack={() => setFile(null)}
        onPreviewed={setPreview}
      />
    );
  }
  return <FileStep onRead={handleFileRead} />;
};

export default restrictScreen(ClientImportScreen, {title: 'Import clients', variant: 'modal'});
