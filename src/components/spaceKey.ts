/** Props that let the space bar press a switch, radio or tab. Android and iOS need none. */
export const pressOnSpace: (onPress: () => void) => object = () => ({});
