export function counted(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

export function countedStories(count: number): string {
  return counted(count, 'story', 'stories');
}
