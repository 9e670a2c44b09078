// expo-router expects this to be the first import of a custom entry.
import '@expo/metro-runtime'
import { registerRootComponent } from 'expo'
import { createApp } from '@/providers/createApp'
import { createDeviceServices } from '@/services/createDeviceServices'

registerRootComponent(createApp(createDeviceServices()))
