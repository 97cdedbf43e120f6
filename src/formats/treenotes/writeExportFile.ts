import { collectNodeImagePaths } from '../../domain/imageReferences';
import { throttleProgress } from '../../domain/throttleProgress';
import type { TimeSlicer } from '../../domain/timeSlicer';
import type { ByteReader } from '../../services/FileStore';
import type { ExportRequest, ExportResult } from '../exportTypes';
import { decodeLatin1 } from '../io/decodeLatin1';
import { forEachChunk } from '../io/forEachChunk';
import { TextWriter } from '../io/TextWriter';
import { EXPORT_FORMAT, EXPORT_VERSION, RECORD_SECTIONS } from './exportFileSchemas';

/** For progress: writing one photo takes about as long as writing this many records. */
const IMAGE_WEIGHT = 500;

function writeBase64(image: ByteReader, output: TextWriter, slicer: TimeSlicer): Promise<void> {
  return forEachChunk(image.sizeBytes, slicer, (start, end) => {
    output.writeText(btoa(decodeLatin1(image.readBytes(start, end - start))));
  });
}

export async function writeExportFile(request: ExportRequest): Promise<ExportResult> {
  const { records, slicer } = request;
  const imagePaths = await collectNodeImagePaths(records.nodes, slicer);

  const reportProgress = throttleProgress(request.onProgress);
  const recordCount = records.nodes.length + records.keywords.length + records.nodeKeywords.length;
  const totalWeight = recordCount + imagePaths.size * IMAGE_WEIGHT;
  let writtenRecordCount = 0;
  let writtenImageCount = 0;

  const output = new TextWriter(request.writer);
  output.writeText(`{"format":"${EXPORT_FORMAT}","version":${EXPORT_VERSION}`);
  output.writeText(`,"exportedAt":${JSON.stringify(request.exportedAt)}`);

  for (const section of RECORD_SECTIONS) {
    output.writeText(`,\n"${section}":[`);
    for (const [index, record] of records[section].entries()) {
      output.writeText(`${index === 0 ? '' : ','}\n${JSON.stringify(record)}`);
      writtenRecordCount += 1;
      reportProgress(writtenRecordCount / totalWeight);
      if (slicer.isSliceOver()) await slicer.yieldToUi();
    }
    output.writeText(']');
  }

  output.writeText(',\n"images":{');
  for (const imagePath of imagePaths) {
    if (slicer.isSliceOver()) await slicer.yieldToUi();
    const image = request.openImage(imagePath);
    if (image === null) continue;
    try {
      output.writeText(`${writtenImageCount === 0 ? '' : ','}\n${JSON.stringify(imagePath)}:"`);
      await writeBase64(image, output, slicer);
      output.writeText('"');
    } finally {
      image.close();
    }
    writtenImageCount += 1;
    reportProgress((recordCount + writtenImageCount * IMAGE_WEIGHT) / totalWeight);
  }
  output.writeText('}}\n');
  output.flushBuffer();

  reportProgress(1);
  return { missingImageCount: imagePaths.size - writtenImageCount };
}
