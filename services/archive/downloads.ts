/** A phone's exports lie among its temporary images, and are swept with them. */
export async function sweepDownloads(): Promise<void> {}
