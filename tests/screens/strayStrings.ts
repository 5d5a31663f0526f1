/**
 * The strings in a rendered tree that are not inside a <Text>, which a phone cannot draw. The testing library's own
 * option for this crashes under expo-router.
 */
export function strayStrings(tree, parent = 'the root') {
  return [tree ?? []].flat().flatMap((node) => {
    if (typeof node !== 'string') return strayStrings(node.children, node.type);
    return parent === 'Text' ? [] : [`${JSON.stringify(node)} in ${parent}`];
  });
}
