const MIB = 1024 * 1024;

export const MAX_FILE_BYTES = 128 * MIB;
/** The XML and the attachments, once decompressed. */
export const MAX_CONTENT_BYTES = 256 * MIB;
export const MAX_XML_DEPTH = 200;

export const MAX_ARGON2_MEMORY_BYTES = 1024 * MIB;
/** Memory times passes: 1,024 passes over 64 MiB, or 64 over 1 GiB. */
export const MAX_ARGON2_WORK_BYTES = 64 * 1024 * MIB;
export const MAX_ARGON2_LANES = 128;
export const MAX_AES_KDF_ROUNDS = 500_000_000;

/** References past these stay as they are written. */
export const MAX_REFERENCE_DEPTH = 10;
export const MAX_REFERENCES_PER_VALUE = 100;
