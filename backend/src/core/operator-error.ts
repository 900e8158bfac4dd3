/** A failure that whoever runs the command can mend. It is printed without a stack trace. */
export class OperatorError extends Error {}

export class FolderInUse extends OperatorError {
  constructor(folder: string) {
    super(`Another Sternlight is using ${folder}. Stop it, or set another DATA_DIR.`);
  }
}
