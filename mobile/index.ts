import './services/core/startUp';
import 'expo-router/entry';
