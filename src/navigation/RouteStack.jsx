import { createStackNavigator } from '@react-navigation/stack';
import { useServices } from '../context/ServicesContext';

const Stack = createStackNavigator();

/** A stack of `routes`, `[{name, component}]`. Each screen draws its own header. */
const RouteStack = ({ routes }) => {
  const { stackOptions } = useServices();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, ...stackOptions }}>
      {routes.map(route => (
        <Stack.Screen key={route.name} {...route} />
      ))}
    </Stack.Navigator>
  );
};

export default RouteStack;
