import assert from 'node:assert';
import { join } from 'node:path';
import { trim } from 'es-toolkit';
import { project, type Section } from 'xcode';

function listEntries<Entry>(section: Section<Entry>): Entry[] {
  return Object.values(section).filter(
    (entry): entry is Entry => typeof entry !== 'string',
  );
}

function getEntry<Entry>(section: Section<Entry>, id: string): Entry {
  const entry = section[id];
  assert(entry && typeof entry !== 'string', `Dangling object id ${id}`);
  return entry;
}

/** Parses the app target. Paths are relative to the project root. */
export function parseXcodeProject() {
  const { objects } = project(
    'ios/Haulbook.xcodeproj/project.pbxproj',
  ).parseSync().hash.project;
  const pathsById = new Map<string, string>();

  function collectPaths(id: string, directory: string) {
    if (id in objects.PBXGroup) {
      const { path = '', children } = getEntry(objects.PBXGroup, id);
      for (const child of children) {
        collectPaths(child.value, join(directory, trim(path, '"')));
      }
    } else {
      const { path } = getEntry(objects.PBXFileReference, id);
      pathsById.set(id, join(directory, trim(path, '"')));
    }
  }

  listEntries(objects.PBXGroup)
    .filter(group => group.name === 'Haulbook')
    .flatMap(group => group.children)
    .forEach(child => collectPaths(child.value, 'ios'));

  return {
    referencedPaths: [...pathsById.values()],
    builtPaths: [objects.PBXSourcesBuildPhase, objects.PBXResourcesBuildPhase]
      .flatMap(listEntries)
      .flatMap(phase => phase.files)
      .map(file => getEntry(objects.PBXBuildFile, file.value))
      .flatMap(({ fileRef }) => pathsById.get(fileRef) ?? []),
    /** One per configuration. */
    buildSettings: listEntries(objects.XCBuildConfiguration)
      .map(configuration => configuration.buildSettings)
      .filter(settings => 'INFOPLIST_FILE' in settings),
  };
}
