/** A failure that a stand-in was set to have. Unlike any other, it is not logged. */
export class StagedFailure extends Error {}
