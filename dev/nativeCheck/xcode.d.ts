declare module 'xcode' {
  /** Keyed by object id. A string value is the comment of another entry. */
  export type Section<Entry> = Record<string, Entry | string>;

  interface Reference {
    value: string;
  }

  export interface ProjectObjects {
    PBXBuildFile: Section<{ fileRef: string }>;
    PBXFileReference: Section<{ path: string; sourceTree: string }>;
    PBXGroup: Section<{ name?: string; path?: string; children: Reference[] }>;
    PBXResourcesBuildPhase: Section<{ files: Reference[] }>;
    PBXSourcesBuildPhase: Section<{ files: Reference[] }>;
    XCBuildConfiguration: Section<{ buildSettings: Record<string, unknown> }>;
  }

  export function project(path: string): {
    parseSync(): { hash: { project: { objects: ProjectObjects } } };
  };
}
