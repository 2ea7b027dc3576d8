import 'expo-router/entry';
import '@/lib/validation';
import '@/lib/device/start-up';
