import './headStart';
import 'expo-router/entry';
