import { SaxesParser } from 'saxes';

import { BadFile } from '../records';
import type { Location } from '../records';
import type { SourceFile } from './files';

export interface Waypoint {
  where: Location;
  lat: string;
  lon: string;
  description: string;
}

export interface Gpx {
  /** All text inside `<metadata>`. */
  metadata: string;
  waypoints: Waypoint[];
}

const WAYPOINT_END = '</wpt>';

function countLines(text: string): number {
  let count = 0;
  for (let at = text.indexOf('\n'); at >= 0; at = text.indexOf('\n', at + 1)) count++;
  return count;
}

/** Replaces the waypoints that lack `marker` with their line breaks, which spares the parser most of a file. */
function keepWaypointsWith(marker: string, xml: string): string {
  const parts = xml.split(WAYPOINT_END);
  return parts
    .map((part, index) => {
      if (index === parts.length - 1) return part;
      const start = part.lastIndexOf('<wpt');
      if (start < 0 || part.includes(marker, start)) return part + WAYPOINT_END;
      return part.slice(0, start) + '\n'.repeat(countLines(part.slice(start)));
    })
    .join('');
}

/** Reads a GPX file's metadata, and at least those waypoints that hold the text `marker`. */
export function readGpx(source: SourceFile, marker: string): Gpx {
  const { file } = source;
  const gpx: Gpx = { metadata: '', waypoints: [] };
  const open: string[] = [];
  const parser = new SaxesParser();
  const fail = (cause: string): never => {
    throw new BadFile({ file, line: parser.line }, `is not a whole GPX file (${cause})`);
  };
  const addText = (text: string): void => {
    if (open[1] === 'metadata') gpx.metadata += text;
    if (open[1] === 'wpt' && open[2] === 'desc') gpx.waypoints[gpx.waypoints.length - 1].description += text;
  };

  parser.on('error', ({ message }) => fail(message.replace(/^\d+:\d+: |\.$/g, '')));
  parser.on('opentag', ({ name, attributes: { lat = '', lon = '' } }) => {
    open.push(name.slice(name.indexOf(':') + 1));
    if (open[0] !== 'gpx') fail(`it starts with <${name}>`);
    if (open.length === 2 && open[1] === 'wpt')
      gpx.waypoints.push({
        where: { file, line: parser.line },
        lat: lat.trim(),
        lon: lon.trim(),
        description: '',
      });
  });
  parser.on('closetag', () => open.pop());
  parser.on('text', addText);
  parser.on('cdata', addText);
  parser.write(keepWaypointsWith(marker, source.text())).close();
  return gpx;
}
