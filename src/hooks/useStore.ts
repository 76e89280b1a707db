import {useDispatch, useSelector} from 'react-redux';
import type {AppDispatch} from '../core/createStore';
import type {RootState} from '../core/rootReducer';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
